// On a phone a covered screen keeps its layout, and must stay visible for the back gesture.
export { Fragment as ScreenActivity } from 'react';
