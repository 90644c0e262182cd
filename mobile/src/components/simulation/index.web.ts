export { useIsSimulated } from '../../device/simulation.web';
export { useSteering } from './useSteering.web';
export { VisitBar } from './VisitBar.web';
export { VisitOffer } from './VisitOffer.web';
