export { LinkCodeForm as LinkCodeSlot } from './LinkCodeForm';
