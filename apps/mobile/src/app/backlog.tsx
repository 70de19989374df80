export { BacklogScreen as default } from "@/screens/prayers/BacklogScreen";
