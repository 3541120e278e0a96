import Item from '@material-design-icons/svg/outlined/sell.svg';
import Sale from '@material-design-icons/svg/outlined/storefront.svg';
import Posts from '@material-design-icons/svg/outlined/inventory_2.svg';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { FormLayout } from '../../components/FormLayout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { itemPosts } from '../../libs/items/item-posts';
import { salePosts } from '../../libs/posting/sale-posts';
import { useUser } from '../../libs/session/session';
import type { TabProps } from '../../types/navigation.types';
import { DraftList } from './DraftList';
import { PostChoice } from './PostChoice';

export function PostScreen({ navigation }: TabProps<'Post'>) {
  const { t } = useTranslation();
  const isSignedIn = useUser() !== null;
  return (
    <Screen header={<TabHeader title={t('common.tabs.Post')} />}>
      <FormLayout>
        <DraftList
          posts={salePosts}
          onOpen={(draftId, saleId) =>
            navigation.navigate('SaleForm', saleId ? { saleId } : { draftId })
          }
        />
        <DraftList
          posts={itemPosts}
          onOpen={(draftId, itemId) =>
            navigation.navigate('ItemForm', itemId ? { itemId } : { draftId })
          }
        />
        <AppText role="heading" aria-level={2} variant="title">
          {t('posting.tab.question')}
        </AppText>
        <PostChoice
          kind="sale"
          icon={Sale}
          onPress={() => navigation.navigate('SaleForm', { draftId: uuid() })}
        />
        <PostChoice
          kind="item"
          icon={Item}
          onPress={() => navigation.navigate('ItemForm', { draftId: uuid() })}
        />
        {isSignedIn && (
          <ListRow
            icon={Posts}
            title={t('posting.tab.myPosts')}
            subtitle={t('posting.tab.myPostsHint')}
            onPress={() => navigation.navigate('MyPosts')}
          />
        )}
      </FormLayout>
    </Screen>
  );
}
