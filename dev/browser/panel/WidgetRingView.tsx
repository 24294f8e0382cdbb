import type { WidgetRing } from '../../../src/types/widget.type';

interface WidgetRingViewProps {
  nutrient: 'protein' | 'fiber';
  ring: WidgetRing;
}

export function WidgetRingView({ nutrient, ring }: WidgetRingViewProps) {
  return (
    <svg className={`ring ${nutrient}`} viewBox="-50 -50 100 120">
      <circle className="track" r="44" />
      {ring.progress > 0 && (
        <circle className="progress" r="44" pathLength="1" strokeDasharray={`${ring.progress} 1`} />
      )}
      <text className="figure" y="3">
        {ring.figure}
      </text>
      <text className="caption" y="19">
        {ring.caption}
      </text>
      <text className="label" y="66">
        {ring.label}
      </text>
    </svg>
  );
}
