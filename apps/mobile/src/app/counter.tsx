export { CounterScreen as default } from "@/screens/counter/CounterScreen";
