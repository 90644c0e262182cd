import { FIELD_OF_VIEW_DEG, horizonY, type Size } from '@park-guide/core';
import { useEffect, useRef } from 'react';
import { scenery } from '../../../styles/scenery';
import { simulation, type SimulatedVisit } from '../../simulation.web';
import { FILL, type PictureProps } from '../picture.web';
import { fade, PANORAMA, type Pen } from './brush.web';
import { paintFarShore, paintSunAndClouds } from './farShore.web';
import { paintHeldMarker } from './heldMarker.web';
import { paintLake, paintNearShore } from './nearShore.web';

const SHARPNESS = 2;
const { width: TURN, top: TOP, bottom: BOTTOM } = PANORAMA;

let panorama: HTMLCanvasElement | undefined;

function sharpPen(canvas: HTMLCanvasElement, { width, height }: Size): Pen {
  canvas.width = width * SHARPNESS;
  canvas.height = height * SHARPNESS;
  const pen = canvas.getContext('2d')!;
  pen.scale(SHARPNESS, SHARPNESS);
  return pen;
}

function paintPanorama() {
  const canvas = document.createElement('canvas');
  const pen = sharpPen(canvas, { width: TURN, height: BOTTOM - TOP });
  pen.translate(0, -TOP);
  paintSunAndClouds(pen);
  paintFarShore(pen);
  paintLake(pen, SHARPNESS);
  paintNearShore(pen);
  return canvas;
}

function paintView(pen: Pen, visit: SimulatedVisit, view: Size) {
  panorama ??= paintPanorama();
  const turn = Math.round((view.width * 360) / FIELD_OF_VIEW_DEG);
  const scale = turn / TURN;
  const horizon = horizonY(visit.elevationDeg, view.height);
  const top = horizon + TOP * scale;

  pen.fillStyle = fade(pen, top, horizon - 30 * scale, scenery.sky);
  pen.fillRect(0, 0, view.width, view.height);
  pen.fillStyle = scenery.lawns[scenery.lawns.length - 1];
  pen.fillRect(0, horizon, view.width, view.height - horizon);
  const north = Math.round(view.width / 2 - (visit.bearingDeg / 360) * turn);
  for (const x of [north - turn, north, north + turn]) {
    pen.drawImage(panorama, x, top, turn, (BOTTOM - TOP) * scale);
  }
  if (visit.heldCode) {
    paintHeldMarker(pen, visit.heldCode, visit.raised, view);
  }
}

/** What the camera sees in a simulated visit: a drawn lake that turns with the view. */
export default function DrawnPicture({ view, onReady }: PictureProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const pen = sharpPen(canvas.current!, view);
    const paint = () => {
      const visit = simulation.get();
      if (visit) {
        paintView(pen, visit, view);
      }
    };
    paint();
    onReady(pen.canvas);
    return simulation.subscribe(paint);
  }, [view, onReady]);
  useEffect(() => {
    simulation.film(true);
    return () => simulation.film(false);
  }, []);
  return <canvas ref={canvas} style={FILL} aria-hidden />;
}
