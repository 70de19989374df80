export { ExcusedScreen as default } from "@/screens/excused/ExcusedScreen";
