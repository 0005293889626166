declare module 'promise/setimmediate/rejection-tracking' {
  export const disable: () => void;
}
