import { useDeferredAction } from '../hooks/useDeferredAction';
import { Box } from './Box';
import { ListRow, type ListRowProps } from './ListRow';
import type { OverlayControls } from './Overlay';
import { Sheet, SheetBody } from './Sheet';

export type MenuAction = ListRowProps & { onPress: () => void };

interface MenuSheetProps extends Omit<OverlayControls, 'onHidden'> {
  title: string;
  actions: MenuAction[];
}

/** The chosen action runs once the sheet has hidden, so it may navigate or open another sheet. */
export function MenuSheet({ actions, ...props }: MenuSheetProps) {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Sheet {...props} onHidden={runDeferredAction}>
      <SheetBody>
        <Box>
          {actions.map(action => (
            <ListRow
              key={action.title}
              trailing={null}
              {...action}
              onPress={() => {
                deferAction(action.onPress);
                props.onClose();
              }}
            />
          ))}
        </Box>
      </SheetBody>
    </Sheet>
  );
}
