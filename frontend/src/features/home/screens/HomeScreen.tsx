import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import logo from '../../../../assets/images/logo.png';
import { SPACING } from '../../../../constants/layout';
import { QueryContent, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { AccountButton } from '../../auth/components/AccountButton';
import { JoinTestCard } from '../../participation/components/JoinTestCard';
import { ParticipationCards } from '../../participation/components/ParticipationCards';
import { StreakBadge } from '../../progress/components/StreakBadge';
import { ContinuePracticeCard } from '../components/ContinuePracticeCard';
import { FirstLaunchCard } from '../components/FirstLaunchCard';
import { RatingCard } from '../components/RatingCard';
import { WorkOnNext } from '../components/WorkOnNext';
import { loadHomeSummary } from '../homeQueries';

export function HomeScreen(): ReactElement {
  const summaryQuery = useHistoryQuery(['home'], loadHomeSummary);
  return (
    <Screen>
      <ScreenHeader
        title="Dry Run"
        leading={<Image aria-hidden source={logo} style={styles.logo} />}
        trailing={
          <>
            <StreakBadge isInHeader />
            <AccountButton />
          </>
        }
      />
      <ScreenBody>
        <ParticipationCards />
        <QueryContent
          query={summaryQuery}
          skeletonHeights={[204, 60, 260]}
          errorTitle="Could not load your progress"
        >
          {({ ratings, hasHistory, unfinishedPractice, mistakenTemplateIds }) => (
            <>
              <RatingCard ratings={ratings} />
              {unfinishedPractice && <ContinuePracticeCard {...unfinishedPractice} />}
              <JoinTestCard />
              {hasHistory ? (
                <WorkOnNext ratings={ratings} mistakenTemplateIds={mistakenTemplateIds} />
              ) : (
                <FirstLaunchCard />
              )}
            </>
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 32, height: 32, marginRight: SPACING.xs },
});
