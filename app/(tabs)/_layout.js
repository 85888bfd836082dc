export { TabsLayout as default } from '@/features/shell/TabsLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RenderErrorScreen';
