export { DisownClipDialog } from './DisownClipDialog';
export { NotMySnore } from './NotMySnore';
export { SharedRoomGroup } from './SharedRoomGroup';
export { useDropDisownedClips } from './useDropDisownedClips';
export { VoiceCaveat } from './VoiceCaveat';
export { VoicesCard } from './VoicesCard';
