export const SignsSection = (): null => null;
