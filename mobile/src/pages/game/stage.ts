import {
  AnimationMixer,
  Box3,
  Group,
  OrthographicCamera,
  Scene,
  Vector3,
  WebGLRenderer,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import type { Anchor } from '../../components/game/messages';
import { lightsFor } from './lights';

/** The model's longest side, in marker widths. */
const MODEL_SIZE = 1.6;
const FOLLOW_PER_SEC = 14;

/** Draws the model wherever `anchor()` says that the marker is. */
export async function showModel(
  glb: ArrayBuffer,
  animated: boolean,
  anchor: () => Anchor | null,
  onLost: () => void,
) {
  const { scene: model, animations } = await new GLTFLoader().parseAsync(
    glb,
    '',
  );
  const box = new Box3().setFromObject(model);
  const longest = Math.max(...box.getSize(new Vector3()).toArray());
  model.position.sub(box.getCenter(new Vector3()));
  const mount = new Group().add(model);
  mount.rotation.set(0.3, -0.8, 0);
  mount.visible = false;

  const mixer = new AnimationMixer(model);
  if (animated && animations.length > 0) {
    mixer.clipAction(animations[0]).play();
  }

  const renderer = new WebGLRenderer({ alpha: true, antialias: true });
  renderer.setPixelRatio(Math.min(window.devicePixelRatio, 2));
  renderer.domElement.addEventListener('webglcontextlost', onLost);
  document.body.append(renderer.domElement);

  const scene = new Scene().add(mount, ...lightsFor(model));

  // One unit is one dp, from the top left.
  const camera = new OrthographicCamera(0, 1, 0, -1, -5000, 5000);
  const fit = () => {
    camera.right = window.innerWidth;
    camera.bottom = -window.innerHeight;
    camera.updateProjectionMatrix();
    renderer.setSize(window.innerWidth, window.innerHeight);
  };
  window.addEventListener('resize', fit);
  fit();
  renderer.compile(scene, camera);

  const goal = new Vector3();
  let lastMs = 0;
  renderer.setAnimationLoop(nowMs => {
    const seconds = (nowMs - lastMs) / 1000;
    lastMs = nowMs;
    const marker = anchor();
    if (marker) {
      const share = mount.visible ? 1 - Math.exp(-FOLLOW_PER_SEC * seconds) : 1;
      mount.position.lerp(goal.set(marker.x, -marker.y, 0), share);
      mount.scale.lerp(
        goal.setScalar((marker.size * MODEL_SIZE) / longest),
        share,
      );
      mixer.update(seconds);
    }
    if (marker || mount.visible) {
      mount.visible = marker !== null;
      renderer.render(scene, camera);
    }
  });
}
