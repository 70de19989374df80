export { HistoryScreen as default } from "@/screens/prayers/HistoryScreen";
