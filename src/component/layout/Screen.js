import FormScrollView from './FormScrollView';
import Header from './Header';
import ScreenContent from './ScreenContent';
import ScreenFrame from './ScreenFrame';
import TitleBar from './TitleBar';

/**
 * The usual screen: a fixed header, scrolling content and an optional pinned `footer`. Pass
 * `isScrollable={false}` when the content is a list that scrolls itself.
 */
export default function Screen({
  title,
  subtitle,
  action,
  headerContent,
  footer,
  isScrollable = true,
  children,
}) {
  return (
    <ScreenFrame footer={footer}>
      <Header>
        <TitleBar title={title} subtitle={subtitle} action={action} />
        {headerContent}
      </Header>
      {isScrollable ? (
        <FormScrollView>
          <ScreenContent hasFooter={Boolean(footer)}>{children}</ScreenContent>
        </FormScrollView>
      ) : (
        children
      )}
    </ScreenFrame>
  );
}
