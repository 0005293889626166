// PLACEHOLDER
export const AppleSignInButton = () => null;
