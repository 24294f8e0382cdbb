/** Runs in the page. Lists the controls that lack a role, a name or a 48 dp target. */
export function findControlFaults() {
  const MIN_SIZE = 48;
  const NARROW_WIDTH = 320;
  const ROLE_SELECTOR = 'input, button, [role=button], [role=radio], [role=checkbox], [role=tab]';
  const scope = document.querySelector('[role=dialog]') ?? document.body;

  function isInSevenColumnRow(control) {
    return [control, control.parentElement].some(
      cell => cell.parentElement.childElementCount === 7,
    );
  }

  function findFault(control) {
    const { offsetWidth: width, offsetHeight: height } = control;
    const mayBeNarrow = window.innerWidth === NARROW_WIDTH && isInSevenColumnRow(control);
    if (!control.matches(ROLE_SELECTOR)) {
      return 'no role';
    }
    if (!/[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent)) {
      return 'no name';
    }
    return height < MIN_SIZE || (width < MIN_SIZE && !mayBeNarrow) ? `${width} x ${height}` : null;
  }

  return [...scope.querySelectorAll(`${ROLE_SELECTOR}, [tabindex="0"]`)]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(control => getComputedStyle(control).overflowY !== 'auto')
    .flatMap(control => {
      const fault = findFault(control);
      return fault ? [`${fault}: ${control.ariaLabel ?? control.textContent}`] : [];
    });
}
