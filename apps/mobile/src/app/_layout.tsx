export { CrashScreen as ErrorBoundary } from "@/screens/shell/CrashScreen";
export { RootScreen as default } from "@/screens/shell/RootScreen";
