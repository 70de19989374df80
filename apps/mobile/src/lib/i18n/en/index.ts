import { basics } from "./basics";

export const en = { ...basics };
