import { Fragment, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  SHEET_ANIMATION_DURATION_MS,
  SheetHostContext,
  type RenderSheet,
  type SheetHost,
} from './sheetContext';

interface SheetEntry {
  /** Differs for each opening, so a sheet reopened during its exit animation mounts again. */
  key: number;
  sheetId: string;
  isOpen: boolean;
  renderSheet: RenderSheet;
}

function upsertEntry(
  entries: SheetEntry[],
  sheetId: string,
  renderSheet: RenderSheet,
): SheetEntry[] {
  const openEntry = entries.find((entry) => entry.sheetId === sheetId && entry.isOpen);
  if (openEntry)
    return entries.map((entry) => (entry === openEntry ? { ...entry, renderSheet } : entry));
  const key = (entries.at(-1)?.key ?? 0) + 1;
  return [...entries, { key, sheetId, isOpen: true, renderSheet }];
}

/**
 * Renders sheets above navigation. It replaces BottomSheetModal, which stays mounted when it is
 * dismissed before its opening animation starts.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const openEntries = entries.filter((entry) => entry.isOpen);
  const closingCount = entries.length - openEntries.length;

  const host = useMemo<SheetHost>(
    () => ({
      showSheet: (sheetId, renderSheet) =>
        setEntries((current) => upsertEntry(current, sheetId, renderSheet)),
      hideSheet: (sheetId) =>
        setEntries((current) =>
          current.map((entry) => (entry.sheetId === sheetId ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );

  useEffect(() => {
    if (closingCount === 0) return;
    const timer = setTimeout(
      () => setEntries((current) => current.filter((entry) => entry.isOpen)),
      SHEET_ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [closingCount]);

  return (
    <SheetHostContext value={host}>
      <View collapsable={false} className="flex-1" aria-hidden={openEntries.length > 0}>
        {children}
      </View>
      {entries.map((entry) => (
        <Fragment key={entry.key}>
          {entry.renderSheet({ isOpen: entry.isOpen, isTopmost: entry === openEntries.at(-1) })}
        </Fragment>
      ))}
    </SheetHostContext>
  );
}
