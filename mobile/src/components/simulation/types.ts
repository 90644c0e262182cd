/** Turns and walks a simulated visitor. */
export type Steer = (rightDeg: number, forwardM: number) => void;
