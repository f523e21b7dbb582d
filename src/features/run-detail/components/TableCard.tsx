import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Divider, TitledCard } from '@/shared/ui';
import { SPACING } from '@/theme';

/** A table with more rows starts collapsed. */
const MAX_UNCOLLAPSED_ROW_COUNT = 15;
const COLLAPSED_ROW_COUNT = 10;

export interface TableColumn<Row> {
  title: string;
  /** The column's share of the width. */
  flex: number;
  titleAlign: 'left' | 'right';
  renderCell: (row: Row, index: number) => ReactNode;
}

interface TableCardProps<Row> {
  title: string;
  columns: TableColumn<Row>[];
  rows: Row[];
  /** VoiceOver reads a row as one element, without the column titles. */
  formatRowLabel: (row: Row, index: number) => string;
}

/** Renders nothing if there are no rows. */
export function TableCard<Row>(props: TableCardProps<Row>): ReactElement | null {
  const { title, columns, rows, formatRowLabel } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows = isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;

  if (rows.length === 0) return null;
  return (
    <TitledCard title={title}>
      <View role="table" aria-label={title} style={styles.table}>
        <View aria-hidden style={styles.row}>
          {columns.map(({ title: columnTitle, flex, titleAlign }) => (
            <AppText
              key={columnTitle}
              variant="axis"
              color="textCaption"
              align={titleAlign}
              style={{ flex }}
            >
              {columnTitle}
            </AppText>
          ))}
        </View>
        {visibleRows.map((row, index) => (
          <Fragment key={index}>
            <Divider />
            <View accessible role="row" aria-label={formatRowLabel(row, index)} style={styles.row}>
              {columns.map(({ title: columnTitle, flex, renderCell }) => (
                <View key={columnTitle} role="cell" style={{ flex }}>
                  {renderCell(row, index)}
                </View>
              ))}
            </View>
          </Fragment>
        ))}
      </View>
      {isCollapsed && (
        <Button
          label={`Show all ${rows.length} ${title.toLowerCase()}`}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
