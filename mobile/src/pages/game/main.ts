import type {
  Anchor,
  FromScene,
  ToScene,
} from '../../components/game/messages';
import { connect } from '../bridge';
import { showModel } from './stage';

const pieces: Promise<Blob>[] = [];
let anchor: Anchor | null = null;

const send = connect<ToScene, FromScene>(message => {
  if (message.type === 'piece') {
    pieces.push(
      fetch(`data:;base64,${message.base64}`).then(response => response.blob()),
    );
  } else if (message.type === 'anchor') {
    anchor = message.anchor;
  } else {
    load(message.animated).then(() => send('loaded'), fail);
  }
});

const fail = () => send('failed');

async function load(animated: boolean) {
  const glb = await new Blob(await Promise.all(pieces.splice(0))).arrayBuffer();
  await showModel(glb, animated, () => anchor, fail);
}
