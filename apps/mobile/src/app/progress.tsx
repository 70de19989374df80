export { ProgressScreen as default } from "@/screens/prayers/ProgressScreen";
