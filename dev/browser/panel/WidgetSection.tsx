import { toDateKey } from '../../../src/helpers/date.helper';
import { widgetSnapshot } from '../state/widget.state';
import { usePhoneTime } from './clock.hook';
import { useSharedState } from './state.hook';
import { WidgetRingView } from './WidgetRingView';

export function WidgetSection() {
  const [snapshot] = useSharedState(widgetSnapshot);
  const today = toDateKey(usePhoneTime());
  const content = snapshot?.date === today ? snapshot.content : snapshot?.zeroContent;

  return (
    <section>
      <h2>Home-screen widget</h2>
      {content ? (
        <div className="widget" role="img" aria-label={content.accessibilityLabel}>
          <strong>{content.title}</strong>
          <WidgetRingView nutrient="protein" ring={content.proteinRing} />
          <WidgetRingView nutrient="fiber" ring={content.fiberRing} />
          {content.noGoalsText && <small>{content.noGoalsText}</small>}
        </div>
      ) : (
        <p>The app has not written a snapshot yet.</p>
      )}
    </section>
  );
}
