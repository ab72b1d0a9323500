import { AppText } from '../../components/AppText';
import { ViewerPage } from '../../components/viewport/ViewerPage';
import { colors } from '../../theme';
import { strings } from '../../translations';

const text = strings.moderation;

/** A moderator's 3D view of a reported snapshot, which may no longer be in the gallery. */
export function ReportedDesignScreen({ navigation, route }) {
  const { design } = route.params;

  return (
    <ViewerPage
      title={text.viewerTitle}
      design={design}
      onBack={navigation.goBack}
    >
      <AppText variant="heading">{design.title}</AppText>
      {Boolean(design.description) && <AppText>{design.description}</AppText>}
      {design.tags.length > 0 && (
        <AppText variant="captionBold" color={colors.primary}>
          {text.tags(design.tags)}
        </AppText>
      )}
    </ViewerPage>
  );
}
