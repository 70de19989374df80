export { RecoveryScreen as default } from "@/screens/shell/RecoveryScreen";
