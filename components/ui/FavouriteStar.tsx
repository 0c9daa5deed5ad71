import Star from 'lucide-react-native/icons/star';
import { selectIsFavourite, toggleFavourite, type Starrable } from '../../store/favourites';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { common } from '../../store/model/text/common';
import { IconButton } from './IconButton';

export function FavouriteStar(item: Starrable) {
  const dispatch = useAppDispatch();
  const starred = useAppSelector((state) => selectIsFavourite(state, item.kind, item.record.id));
  return (
    <IconButton
      icon={Star}
      label={starred ? common.unfavourite : common.favourite}
      tone={starred ? 'accent' : 'text'}
      filled={starred}
      onPress={() => dispatch(toggleFavourite(item))}
    />
  );
}
