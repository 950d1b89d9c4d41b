export function ProfilePhotoField(_props: { name: string }): null {
  return null;
}
