.leaflet-container {
  height: 100%;
  background: var(--land);
  font-family: system-ui, sans-serif;
  outline-offset: -3px;
  -webkit-touch-callout: none;
}

/* Leaflet's blend mode for hiding seams would whiten opaque tiles where they overlap. */
.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}

.mark,
.visitor {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
}

.mark {
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.mark::before,
.mark::after,
.visitor::after,
.visitor svg {
  grid-area: 1 / 1;
}

.mark::before,
.visitor::after {
  content: '';
  box-sizing: border-box;
  width: var(--side, var(--pin-size));
  height: var(--side, var(--pin-size));
  border: var(--outline-size) solid var(--outline);
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
}

.mark::after,
.visitor::after {
  z-index: 1;
}

.mark[data-icon]::after {
  content: attr(data-icon);
  color: var(--onPin);
  font: 18px / 1 'Material Icons';
}

.mark[data-count]::before {
  --side: var(--cluster-size);
  background:
    radial-gradient(
      closest-side,
      var(--onPin) calc(100% - var(--rim-size)),
      transparent calc(100% - var(--rim-size) + 0.75px)
    ),
    conic-gradient(var(--rim));
}

.mark[data-count]::after {
  content: attr(data-count);
  color: var(--onCluster);
  font: 700 13px / 1 system-ui, sans-serif;
}

.mark:active::before {
  filter: brightness(0.85);
}

/* A drop whose tip, a corner turned downward, ends on the place. */
.mark[aria-pressed='true'] {
  --side: var(--selectedPin-size);
  transform: translateY(calc(var(--side) * -0.707));
}

.mark[aria-pressed='true']::before {
  border-bottom-right-radius: var(--outline-size);
  transform: rotate(45deg);
}

.mark[aria-pressed='true']::after {
  font-size: 24px;
}

.visitor {
  --side: var(--visitor-size);
  --fill: var(--visitor);
}

.visitor svg {
  width: var(--facing-size);
  height: var(--facing-size);
  fill: var(--visitor);
  opacity: 0.35;
  transform: var(--facing, scale(0));
}

.accuracy {
  fill: var(--accuracy);
  fill-opacity: 1;
  stroke: var(--accuracy);
  stroke-width: 1;
}

.route {
  stroke: var(--route);
  stroke-width: var(--route-size);
}

.route-casing {
  stroke: var(--routeCasing);
  stroke-width: calc(var(--route-size) + 2 * var(--outline-size));
}

@media (prefers-reduced-motion: no-preference) {
  .mark {
    transition: transform 150ms ease-out;
  }
}

@font-face {
  font-family: 'Material Icons';
  font-display: block;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
