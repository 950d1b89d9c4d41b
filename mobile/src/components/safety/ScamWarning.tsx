export function ScamWarning(_props: {
  text: string;
  onReport: () => void;
  className?: string;
}): null {
  return null;
}
