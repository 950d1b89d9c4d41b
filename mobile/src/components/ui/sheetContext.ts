import { createContext, type ReactElement, type ReactNode } from 'react';

export interface SheetContent {
  title: string;
  /** Called for the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** Scrolls in a column with a 16 pt margin and gap. */
  children?: ReactNode;
  /** A padded column under the scrolling content. */
  footer?: ReactNode;
  isFullHeight?: boolean;
}

export interface SheetPresentation {
  /** False during the exit animation. */
  isOpen: boolean;
  isTopmost: boolean;
}

export type RenderSheet = (presentation: SheetPresentation) => ReactElement;

export interface SheetHost {
  /** Opens the sheet, or updates its content when it is already open. */
  showSheet: (sheetId: string, renderSheet: RenderSheet) => void;
  hideSheet: (sheetId: string) => void;
}

export const SHEET_ANIMATION_DURATION_MS = 240;

export const SheetHostContext = createContext<SheetHost | null>(null);
export const IsInsideSheetContext = createContext(false);
