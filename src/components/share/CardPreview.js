import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getSharedDesignQuery } from '../../api/gallery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUserServices } from '../../hooks/useUserServices';
import { strings } from '../../translations';
import { GalleryCardPreview } from '../gallery/GalleryCard';

/** The gallery card that the form's values would make. */
export function CardPreview({ control, design, coverUri, style }) {
  const user = useCurrentUser();
  const { data: sharedDesign } = useQuery({
    ...getSharedDesignQuery(useUserServices(), design.id),
    enabled: design.status === 'shared',
  });
  const title = useWatch({ control, name: 'title' }).trim() || design.title;
  const card = {
    id: design.id,
    title,
    thumbnailUri: coverUri ?? design.thumbnailUri,
    thumbnailPath: null,
    author: user,
    likeCount: sharedDesign?.likeCount ?? 0,
    isLiked: false,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={strings.share.form.preview(title)}
      style={style}
    >
      <GalleryCardPreview card={card} />
    </View>
  );
}
