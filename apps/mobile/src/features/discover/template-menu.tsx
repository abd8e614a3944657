import type { TemplateSummary } from '@social-story/core/api/templates.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { IconButton } from '../../components/icon-button.tsx';
import { MenuSheet, type MenuItem } from '../../components/menu-sheet.tsx';
import { blockAuthor, reportTemplate, withdrawTemplate } from '../../use-cases/templates.ts';
import { REPORT_REASONS } from './template-messages.ts';
import { useDiscoverAction } from './use-discover-action.ts';

interface TemplateMenuProps {
  template: TemplateSummary;
  /** Called once the template is reported, blocked or withdrawn. */
  onUnlisted?: () => void;
}

export function TemplateMenu({ template, onUnlisted }: TemplateMenuProps): ReactNode {
  const app = useAppContext();
  const action = useDiscoverAction();
  const [openMenu, setOpenMenu] = useState<'actions' | 'reasons' | null>(null);

  function runAction(sendRequest: () => Promise<void>, successMessage: string): void {
    action.mutate({ sendRequest, successMessage }, { onSuccess: onUnlisted });
  }

  const withdrawItem: MenuItem = {
    title: 'Withdraw',
    icon: EyeOff,
    color: 'danger',
    confirmation: {
      title: 'Withdraw this template?',
      message: 'It leaves Discover. Your story and the copies that people already made stay as they are.',
      confirmLabel: 'Withdraw template',
    },
    onPress: () => runAction(() => withdrawTemplate(app, template.id), 'Template withdrawn.'),
  };
  const reportItem: MenuItem = { title: 'Report', icon: Flag, onPress: () => setOpenMenu('reasons') };
  const blockItem: MenuItem = {
    title: 'Block author',
    icon: UserX,
    color: 'danger',
    confirmation: {
      title: 'Block this author?',
      message: "You won't see any of their templates. They are not told. You can unblock them in Settings.",
      confirmLabel: 'Block',
    },
    onPress: () => runAction(() => blockAuthor(app, template.id), 'Author blocked.'),
  };
  const reasonItems = REPORT_REASONS.map(({ reason, title }) => ({
    title,
    onPress: () =>
      runAction(() => reportTemplate(app, template.id, reason), "Report sent. You won't see this template again."),
  }));
  const menus = {
    actions: { title: template.title, items: template.isOwn ? [withdrawItem] : [reportItem, blockItem] },
    reasons: { title: 'Why are you reporting it?', items: reasonItems },
  };

  return (
    <>
      <IconButton
        label={`Options for ${template.title}`}
        icon={Ellipsis}
        isDisabled={action.isPending}
        onPress={() => setOpenMenu('actions')}
      />
      {openMenu && <MenuSheet {...menus[openMenu]} onClose={() => setOpenMenu(null)} />}
    </>
  );
}
