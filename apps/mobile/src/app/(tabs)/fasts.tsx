export { FastsScreen as default } from "@/screens/fasts/FastsScreen";
