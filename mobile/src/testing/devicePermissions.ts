type Name = 'camera' | 'location' | 'photos';
type State = 'unasked' | 'granted' | 'denied' | 'blocked' | 'unavailable';
/** `approximate` is Android's coarse location without the fine. */
type Answer = Exclude<State, 'unasked'> | 'approximate';

const allGranted = (): Record<
  Name,
  { now: State | Answer; answer: Answer }
> => ({
  camera: { now: 'granted', answer: 'granted' },
  location: { now: 'granted', answer: 'granted' },
  photos: { now: 'granted', answer: 'granted' },
});

/** Steers the double of react-native-permissions. Each test starts with all granted. */
export const devicePermissions = {
  states: allGranted(),
  set(name: Name, answer: Answer) {
    this.states[name] = { now: answer, answer };
  },
  deny(name: Name) {
    this.set(name, 'denied');
  },
  /** Not asked yet; the visitor will give this answer. */
  willAnswer(name: Name, answer: Answer) {
    this.states[name] = { now: 'unasked', answer };
  },
};

afterEach(() => {
  devicePermissions.states = allGranted();
});
