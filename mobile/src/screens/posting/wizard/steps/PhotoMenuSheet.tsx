import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MenuRow, Sheet } from '../../../../components/ui';

interface PhotoMenuSheetProps {
  photoKeys: string[];
  /** Null closes the sheet. */
  selectedKey: string | null;
  onChange: (photoKeys: string[]) => void;
  onRemove: (photoKey: string) => void;
  onClose: () => void;
}

export function PhotoMenuSheet({
  photoKeys,
  selectedKey,
  onChange,
  onRemove,
  onClose,
}: PhotoMenuSheetProps): ReactElement | null {
  if (selectedKey === null) return null;

  const index = photoKeys.indexOf(selectedKey);
  const otherKeys = photoKeys.filter((photoKey) => photoKey !== selectedKey);
  const moves = [
    { label: 'Make cover', icon: 'star-outline', targetIndex: 0 },
    { label: 'Move earlier', icon: 'arrow-back', targetIndex: index - 1 },
    { label: 'Move later', icon: 'arrow-forward', targetIndex: index + 1 },
  ] as const;
  const possibleMoves = moves.filter(
    ({ targetIndex }) => targetIndex !== index && photoKeys[targetIndex] !== undefined,
  );

  return (
    <Sheet isOpen title={`Photo ${index + 1} of ${photoKeys.length}`} onClose={onClose}>
      <View>
        {possibleMoves.map(({ label, icon, targetIndex }) => (
          <MenuRow
            key={label}
            icon={icon}
            label={label}
            hasChevron={false}
            onPress={() => {
              onChange([
                ...otherKeys.slice(0, targetIndex),
                selectedKey,
                ...otherKeys.slice(targetIndex),
              ]);
              onClose();
            }}
          />
        ))}
        <MenuRow
          icon="trash-outline"
          label="Remove"
          tone="danger"
          hasChevron={false}
          onPress={() => {
            onRemove(selectedKey);
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}
