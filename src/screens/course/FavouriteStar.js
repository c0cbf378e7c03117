import { memo } from 'react';
import { IconAction } from '../../components/ui/IconAction';
import { useProgress, useProgressActions } from '../../context/ProgressContext';
import { isFavourite } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { palette } from '../../styles/theme';

export const FavouriteStar = memo(function FavouriteStar({ targetType, targetId, name }) {
  const { setFavourite } = useProgressActions();
  const isOn = useProgress(isFavourite, targetId);
  return (
    <IconAction
      role="checkbox"
      aria-checked={isOn}
      label={strings.chapter.favourite(name)}
      icon={isOn ? 'star' : 'star-outline'}
      color={isOn ? palette.star : palette.muted}
      onPress={() => setFavourite(targetType, targetId, !isOn)}
    />
  );
});
