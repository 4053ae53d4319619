/** The navigation matchers that `expo-router/testing-library` registers without declaring them. */
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
    toHaveSearchParams(params: object): R;
    toHavePathnameWithParams(pathnameWithParams: string): R;
  }
}
