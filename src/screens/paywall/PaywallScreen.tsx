import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FeatureRow from '../../components/FeatureRow';
import IconCircle from '../../components/IconCircle';
import Notice from '../../components/Notice';
import OptionGrid from '../../components/OptionGrid';
import OptionTile from '../../components/OptionTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Spinner from '../../components/Spinner';
import TextButton from '../../components/TextButton';
import type {RouteProps} from '../../navigation/routes';
import type {Product} from '../../services/billing';
import {sharedStyles, spacing} from '../../theme';
import {useIsPremium} from '../hooks/usePremium';
import {getProductDetails, getRenewalTerms, PERIOD_LABELS} from './productText';
import {usePaywall} from './usePaywall';

const PaywallScreen = ({navigation}: RouteProps<'Paywall'>): ReactElement => {
  const {products, operation, notice, buyProduct, restoreSubscription} =
    usePaywall();
  const [period, setPeriod] = useState<Product['period']>('year');
  const selectedProduct =
    products.find(product => product.period === period) ?? products[0];
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();

  // Covers a purchase, a restore and a pending payment that is approved meanwhile.
  useEffect(() => {
    if (isPremium && isFocused) {
      navigation.goBack();
    }
  }, [isPremium, isFocused, navigation]);

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {selectedProduct && (
        <AppText variant="footnote" isCentered>
          {getRenewalTerms(selectedProduct)}
        </AppText>
      )}
      <View style={sharedStyles.columns}>
        <Button
          tone="plain"
          label="Restore"
          isBusy={operation === 'restore'}
          isDisabled={operation === 'buy' || operation === 'load'}
          onPress={restoreSubscription}
          style={sharedStyles.fill}
        />
        <Button
          label="Buy"
          isBusy={operation === 'buy'}
          isDisabled={!selectedProduct || operation === 'restore'}
          onPress={() => selectedProduct && buyProduct(selectedProduct.id)}
          style={sharedStyles.fill}
        />
      </View>
      <View style={styles.links}>
        <TextButton
          label="Terms"
          onPress={() => navigation.navigate('Legal', {document: 'terms'})}
        />
        <TextButton
          label="Privacy"
          onPress={() => navigation.navigate('Legal', {document: 'privacy'})}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader onClose={navigation.goBack} />}
      footer={footer}>
      <View style={sharedStyles.row}>
        <IconCircle icon="crown" />
        <AppText variant="title" role="heading" style={sharedStyles.fill}>
          Evenstride Premium
        </AppText>
      </View>
      <Card>
        <FeatureRow
          icon="stopwatch"
          title="Interval sessions"
          description="A target and a voice for every repeat"
        />
        <FeatureRow
          icon="wand-magic-sparkles"
          title="AI summaries"
          description="What went well and what to try next"
        />
      </Card>
      {operation === 'load' && <Spinner label="Loading prices" />}
      {products.length > 0 && (
        <OptionGrid label="Subscription">
          {products.map(product => (
            <OptionTile
              key={product.id}
              title={PERIOD_LABELS[product.period]}
              details={getProductDetails(product)}
              isSelected={product === selectedProduct}
              onPress={() => setPeriod(product.period)}
            />
          ))}
        </OptionGrid>
      )}
      <AppText variant="caption" isCentered>
        Steady runs stay free.
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginBottom: -spacing.sm,
  },
});

export default PaywallScreen;
