export { ReferenceScreen as default } from "@/screens/reference/ReferenceScreen";
