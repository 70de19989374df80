import { basics } from "./basics";

export const ar = { ...basics };
