import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Flex";
import { IconButton } from "../../../components/IconButton";
import type { ComposerPhoto } from "../composerValues";

interface PhotoActionsProps {
  photos: ComposerPhoto[];
  selectedPhoto: ComposerPhoto;
  onChange(photos: ComposerPhoto[]): void;
}

/** Buttons rather than dragging, so that reordering also works with a screen reader. */
export function PhotoActions({ photos, selectedPhoto, onChange }: PhotoActionsProps): ReactNode {
  const index = photos.indexOf(selectedPhoto);
  const otherPhotos = photos.filter((photo) => photo !== selectedPhoto);

  function movePhoto(targetIndex: number): void {
    onChange([
      ...otherPhotos.slice(0, targetIndex),
      selectedPhoto,
      ...otherPhotos.slice(targetIndex),
    ]);
  }

  return (
    <Row gap={2} wrap>
      <Button
        variant="tinted"
        compact
        grow
        icon="star"
        label="Make cover"
        disabled={index === 0}
        onPress={() => movePhoto(0)}
      />
      <IconButton
        icon="arrow-back"
        label="Move earlier"
        disabled={index === 0}
        onPress={() => movePhoto(index - 1)}
      />
      <IconButton
        icon="arrow-forward"
        label="Move later"
        disabled={index === otherPhotos.length}
        onPress={() => movePhoto(index + 1)}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label="Remove photo"
        onPress={() => onChange(otherPhotos)}
      />
    </Row>
  );
}
