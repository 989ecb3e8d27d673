export { DiagnosticsScreen as default } from '@/features/settings/diagnostics/diagnostics-screen';
