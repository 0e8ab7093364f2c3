import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Callout } from './Callout';
import { FieldProblem } from './FieldFrame';

test('VoiceOver is told of problems once, and not of plain notes', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  const form = () => (
    <>
      <FieldProblem>Too long</FieldProblem>
      <Callout tone="danger" text="Not saved" />
      <Callout text="Neighbours will see this" />
    </>
  );
  const { rerender } = await render(form());
  await rerender(form());
  expect(announce.mock.calls.map(([text]) => text)).toEqual(['Too long', 'Not saved']);
});
