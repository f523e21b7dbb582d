export { ErrorScreen as ErrorBoundary } from '@/composition/ErrorScreen';
export { RootLayout as default } from '@/composition/RootLayout';
