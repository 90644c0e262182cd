import {
  DirectionalLight,
  HemisphereLight,
  Mesh,
  MeshStandardMaterial,
  type Object3D,
} from 'three';

// Pure metal only mirrors its surroundings, and preparing those delays the game by seconds.
const MOST_METALNESS = 0.5;

/** Daylight, with the model's metal dulled enough to catch it. */
export function lightsFor(model: Object3D) {
  model.traverse(part => {
    if (part instanceof Mesh && part.material instanceof MeshStandardMaterial) {
      part.material.metalness = Math.min(
        part.material.metalness,
        MOST_METALNESS,
      );
    }
  });
  const sun = new DirectionalLight('white', 2.2);
  sun.position.set(1, 2, 3);
  return [sun, new HemisphereLight('white', 'silver', 2.5)];
}
