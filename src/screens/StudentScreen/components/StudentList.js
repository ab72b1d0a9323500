import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStudentListQuery } from '../../../api/dashboard';
import { images } from '../../../assets';
import { MessageState } from '../../../components/MessageState';
import { PagedList } from '../../../components/PagedList';
import { getStudentName } from '../../../components/teaching/describeStudent';
import {
  RowSkeletons,
  STATE_RESERVED_HEIGHT,
} from '../../../components/teaching/QueryFallback';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { CommentCard } from './CommentCard';
import { DesignCard } from './DesignCard';
import { MazeCard } from './MazeCard';
import { PostCard } from './PostCard';
import { SubmissionCard } from './SubmissionCard';

const text = strings.teaching;

const LISTS = {
  designs: { Card: DesignCard, image: images.emptyWorkshop, isGrid: true },
  submissions: { Card: SubmissionCard, image: images.designSteps.test },
  posts: { Card: PostCard, image: images.emptyGallery },
  mazes: { Card: MazeCard, image: images.emptyMazes },
  comments: { Card: CommentCard, image: images.communityRules },
};

/** Splits `items` into rows of `columnCount` cells; the last row is padded with undefined. */
function splitIntoRows(items, columnCount) {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, row) =>
      Array.from(
        { length: columnCount },
        (__, column) => items[row * columnCount + column],
      ),
  );
}

export function StudentList({ classId, student, listName }) {
  const { Card, image, isGrid } = LISTS[listName];
  const list = usePagedQuery(
    getStudentListQuery(useUserServices(), {
      classId,
      userId: student.id,
      listName,
    }),
    'items',
  );
  const gridColumnCount =
    useWindowDimensions().width >= sizes.tabletMinWidth ? 3 : 2;
  const rows = splitIntoRows(list.items, isGrid ? gridColumnCount : 1);

  return (
    <PagedList
      list={{ ...list, items: rows }}
      text={text}
      keyExtractor={([firstItem]) => String(firstItem.id)}
      skeleton={<RowSkeletons rowCount={4} rowHeight={120} />}
      emptyState={
        <MessageState
          image={image}
          tint={colors.tints.violet}
          reservedHeight={STATE_RESERVED_HEIGHT - sizes.buttonHeight}
          {...text.student.empty[listName]}
        />
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item, column) => (
            <View key={column} style={styles.cell}>
              {item && (
                <Card
                  item={item}
                  classId={classId}
                  studentName={getStudentName(student)}
                />
              )}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
