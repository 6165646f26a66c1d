import {StyleSheet} from 'react-native';
import FieldScrollView from '~components/Common/FieldScrollView';
import OfflineNotice from '~components/Common/OfflineNotice';
import useRefreshControl from '~hooks/useRefreshControl';
import {spacing} from '~theme/metrics';

/** Scrolling content with gutters. `query` adds pull to refresh and "as of". */
const ScrollContent = ({query, style, children, ...props}) => (
  <FieldScrollView
    tabIndex={0}
    contentContainerStyle={[styles.content, style]}
    refreshControl={useRefreshControl(query)}
    {...props}>
    {query && <OfflineNotice query={query} />}
    {children}
  </FieldScrollView>
);

const styles = StyleSheet.create({
  content: {gap: spacing.gap, padding: spacing.gutter},
});

export default ScrollContent;
