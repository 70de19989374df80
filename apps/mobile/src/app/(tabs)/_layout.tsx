export { TabsScreen as default } from "@/screens/shell/TabsScreen";
