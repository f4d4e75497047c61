import { XStack, YStack } from 'tamagui';

const BARS_DB = Array.from({ length: 28 }, (_, index) => index);

interface LevelMeterProps {
  /** Null while nothing is heard. */
  overRoomDb: number | null;
  marginDb: number;
}

/** A bar lights for each dB above the room. A taller one marks where the detector wakes. */
export function LevelMeter({ overRoomDb, marginDb }: LevelMeterProps) {
  function colorOf(db: number) {
    if (db === marginDb) return 'text';
    if (overRoomDb === null || db > Math.max(0, overRoomDb)) return 'glassEdge';
    return db > marginDb ? 'peach' : 'blueBright';
  }

  return (
    <XStack aria-hidden height={36} alignItems="center" justifyContent="space-between">
      {BARS_DB.map((db) => (
        <YStack
          key={db}
          width={5}
          height={db === marginDb ? 36 : 22}
          borderRadius="pill"
          backgroundColor={colorOf(db)}
        />
      ))}
    </XStack>
  );
}
