import { ScreenErrorBoundary } from '../features/app-shell/screen-error-boundary.tsx';

export { RootLayout as default } from '../features/app-shell/root-layout.tsx';

// The anchor puts the tabs below a screen that a link opens first.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };
