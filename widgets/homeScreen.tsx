import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { NightWatch, type ScoreCard } from '@/modules/night-watch';

import { scoreCard } from './cards';
import { ScoreWidget } from './ScoreWidget';

export function redrawScoreWidgets(card: ScoreCard): Promise<void> {
  return requestWidgetUpdate({
    widgetName: 'Score',
    renderWidget: () => <ScoreWidget card={card} />,
  });
}

/** Answers Android when it adds, resizes or refreshes a widget, which may be with no screen open. */
export function registerScoreWidgets(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const saved = await NightWatch.readScore();
    const card: ScoreCard = saved ? JSON.parse(saved) : scoreCard({ score: null, nightDate: null });
    renderWidget(<ScoreWidget card={card} />);
  });
}
