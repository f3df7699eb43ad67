import { useMemo } from 'react';

import RecentWork from 'component/card/RecentWork';
import HeroScreen from 'component/layout/HeroScreen';
import RowGroup from 'component/row/RowGroup';
import StartAgainRow from 'component/row/StartAgainRow';
import { useToday } from 'context/TodayContext';
import { getAssignmentNames } from 'domain/assignment';
import { buildHomeFigures } from 'domain/homeFigures';
import { findRunningTimer, listTimerSuggestions } from 'domain/timer';
import useData from 'hooks/useData';
import BackupReminder from 'screen/backup/BackupReminder';

import BrandBar from './BrandBar';
import DamageWarning from './DamageWarning';
import FirstSteps from './FirstSteps';
import HeadlineCard from './HeadlineCard';
import HomeNotices from './HomeNotices';
import RatePrompt from './RatePrompt';
import RunningTimerCard from './RunningTimerCard';
import Shortcuts from './Shortcuts';
import TimeZoneReloader from './TimeZoneReloader';

/** The hub: this month's unpaid value, whatever needs attention, and the way to every screen. */
export default function HomeScreen() {
  const data = useData();
  const today = useToday();
  const { monthTotals, previousMonth, awaitingSum, recentActivities } = useMemo(
    () => buildHomeFigures(data, today),
    [data, today],
  );
  const timer = findRunningTimer(data.activityLog);
  const [suggestion] = timer ? [] : listTimerSuggestions(data, 1);

  return (
    <HeroScreen
      headerContent={
        <>
          <BrandBar />
          <HeadlineCard totals={monthTotals} timer={timer} />
        </>
      }
    >
      <TimeZoneReloader />
      <DamageWarning />
      {timer && <RunningTimerCard timer={timer} />}
      <RowGroup>{suggestion && <StartAgainRow suggestion={suggestion} isLabeled />}</RowGroup>
      <RatePrompt />
      <HomeNotices awaitingSum={awaitingSum} previousMonth={previousMonth} />
      <Shortcuts />
      <BackupReminder />
      {recentActivities.length > 0 ? (
        <RecentWork
          activities={recentActivities}
          getTitle={(activity) => getAssignmentNames(data, activity).clientName}
        />
      ) : (
        <FirstSteps />
      )}
    </HeroScreen>
  );
}
