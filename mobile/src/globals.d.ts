// React Native has a monotonic clock, but its types leave it out.
interface Performance {
  now(): number;
}
declare var performance: Performance;
