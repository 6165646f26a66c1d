import {StyleSheet, View} from 'react-native';
import Card from '~components/Common/Card';
import Heading from '~components/Common/Heading';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {listUpcomingExceptions, listWeeklyHours} from '~domain/openingHours';

const HoursRow = ({dayName, hours, reason, isToday}) => (
  <View accessible>
    <SplitRow>
      <Text
        weight={isToday ? 'semibold' : 'regular'}
        color={isToday ? 'text' : 'textSecondary'}>
        {dayName}
      </Text>
      <Text weight={isToday ? 'semibold' : 'regular'} style={styles.hours}>
        {hours}
      </Text>
    </SplitRow>
    {Boolean(reason) && (
      <Text variant="caption" color="textSecondary">
        {reason}
      </Text>
    )}
  </View>
);

const renderRows = days =>
  days.map(day => <HoursRow key={day.dayName} {...day} />);

/** The usual week of `branch`, and its dated exceptions from `now` on. */
const BranchHours = ({branch, now}) => {
  const exceptions = listUpcomingExceptions(branch, now);
  return (
    <>
      <Heading>Usual hours</Heading>
      <Card>{renderRows(listWeeklyHours(branch, now))}</Card>
      {exceptions.length > 0 && (
        <>
          <Heading>Holidays and changes</Heading>
          <Card>{renderRows(exceptions)}</Card>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  hours: {flexShrink: 1},
});

export default BranchHours;
