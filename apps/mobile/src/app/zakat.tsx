export { ZakatScreen as default } from "@/screens/zakat/ZakatScreen";
