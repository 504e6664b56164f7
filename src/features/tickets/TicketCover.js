import { StyleSheet } from 'react-native';

import { SummaryCover } from '../../components/index.js';

export const THUMBNAIL_SIZE = 72;

/** `item` is a ticket or a pass purchase. Without `style` the cover is a row's thumbnail. */
export function TicketCover({ item, style = styles.thumbnail }) {
  return <SummaryCover summary={item} size="small" style={style} />;
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE } });
